import { BatchesScreen } from "../../screens/classroom/BatchesScreen";
import { BatchFormScreen } from "../../screens/classroom/BatchFormScreen";
import { BatchScreen } from "../../screens/classroom/BatchScreen";
import { BlockResetScreen } from "../../screens/classroom/BlockResetScreen";
import { OwnExerciseFormScreen } from "../../screens/classroom/OwnExerciseFormScreen";
import { OwnExercisesScreen } from "../../screens/classroom/OwnExercisesScreen";
import { RoomScreen } from "../../screens/classroom/RoomScreen";
import { RosterImportScreen } from "../../screens/classroom/RosterImportScreen";
import { TraineeAttemptsScreen } from "../../screens/classroom/TraineeAttemptsScreen";
import { TraineeScreen } from "../../screens/classroom/TraineeScreen";

export const classroomRoutes = [
  {
    name: "Batches",
    component: BatchesScreen,
    titleKey: "classroom.batches.title",
    path: "batches",
    menu: { icon: "google-classroom", order: 22 },
  },
  { name: "BatchForm", component: BatchFormScreen, titleKey: "classroom.batches.new", path: "batch-form" },
  { name: "Batch", component: BatchScreen, titleKey: "tables.batches", path: "batches/:batchId" },
  {
    name: "RosterImport",
    component: RosterImportScreen,
    titleKey: "classroom.roster.import",
    path: "batches/:batchId/import",
  },
  { name: "Trainee", component: TraineeScreen, titleKey: "values.trainee", path: "trainees/:userId" },
  {
    name: "TraineeAttempts",
    component: TraineeAttemptsScreen,
    titleKey: "values.trainee",
    path: "trainees/:userId/exercises/:exerciseId",
  },
  {
    name: "OwnExercises",
    component: OwnExercisesScreen,
    titleKey: "classroom.own.title",
    path: "own-exercises",
    menu: { icon: "lightbulb-on-outline", order: 24 },
  },
  { name: "OwnExerciseForm", component: OwnExerciseFormScreen, titleKey: "classroom.own.new", path: "own-exercise" },
  {
    name: "Room",
    component: RoomScreen,
    titleKey: "classroom.room.title",
    path: "room",
    menu: { icon: "qrcode", order: 26 },
  },
  {
    name: "BlockReset",
    component: BlockResetScreen,
    titleKey: "classroom.reset.title",
    path: "block-reset",
    roles: ["admin"],
    menu: { icon: "delete-restore", order: 59 },
  },
].map((route) => ({ roles: ["supervisor", "admin"], ...route }));
