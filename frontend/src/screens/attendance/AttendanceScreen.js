export const AttendanceScreen = () => null;
