import { useIsFocused } from "@react-navigation/native";
import { api } from "../../services/api/client";
import { useRemoteQuery } from "../records";

const REFRESH_MS = 4000;

/** The codes that people in her care are waiting for. */
export const useSignInCodes = () =>
  useRemoteQuery(["sign-in-codes"], () => api.get("/auth/codes"), {
    refetchInterval: REFRESH_MS,
    enabled: useIsFocused(),
    gcTime: 0,
  });
