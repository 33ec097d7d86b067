import { formatAmount, TABLES } from "@cooperative-erp/domain";
import { NavigationContainer } from "@react-navigation/native";
import { Text } from "react-native";

export const App = () => (
  <NavigationContainer>
    <Text>{formatAmount(TABLES.length)}</Text>
  </NavigationContainer>
);
