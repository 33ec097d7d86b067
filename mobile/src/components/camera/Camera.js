import { requestCameraPermissionsAsync } from "expo-image-picker";
import { useEffect, useState } from "react";
import { pickFromCamera } from "../../services/pictures/pickPicture";

async function shoot(facing) {
  if (!(await requestCameraPermissionsAsync()).granted) return { obstacle: "denied" };
  return { picked: await pickFromCamera(facing) };
}

// Android 9 and older also want storage for the camera, and reject the launch without it.
const obstacleOf = (error) => ({ obstacle: error.code === "ERR_USER_REJECTED_PERMISSIONS" ? "denied" : "missing" });

/**
 * Opens the camera once, when mounted. `onDone` gets `picked`, or an `obstacle` (`denied` or `missing`),
 * or neither if the user backs out. On a phone this is the system's camera app, so nothing is drawn.
 */
export function Camera({ facing, onDone }) {
  const [launch] = useState(() => () => shoot(facing).catch(obstacleOf).then(onDone));
  useEffect(() => {
    launch();
  }, [launch]);
  return null;
}
