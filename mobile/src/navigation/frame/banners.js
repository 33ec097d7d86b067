import { ExerciseBar } from "../../screens/training/ExerciseBar";
import { OfflineMark } from "./OfflineMark";

/** Strips under the top bar of every screen. Each gets the open `route` and `navigation`, and may draw nothing. */
export const BANNERS = [OfflineMark, ExerciseBar];
