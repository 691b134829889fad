export const ExercisesScreen = () => null;
