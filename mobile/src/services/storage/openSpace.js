import AsyncStorage from "@react-native-async-storage/async-storage";
import { journaledSpace } from "./journaledSpace.js";

export const openSpace = (name) => journaledSpace(AsyncStorage, name);
