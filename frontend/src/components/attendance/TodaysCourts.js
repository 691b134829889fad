export const TodaysCourts = () => null;
