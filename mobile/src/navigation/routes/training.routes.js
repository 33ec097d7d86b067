import { CourseScreen } from "../../screens/training/CourseScreen";
import { ExerciseScreen } from "../../screens/training/ExerciseScreen";

export const trainingRoutes = [
  {
    name: "Course",
    component: CourseScreen,
    titleKey: "training.course",
    path: "course",
    roles: ["trainee"],
    menu: { icon: "school-outline", order: 20 },
  },
  { name: "Exercise", component: ExerciseScreen, titleKey: "classroom.columns.exercise", path: "course/:exerciseId" },
];
