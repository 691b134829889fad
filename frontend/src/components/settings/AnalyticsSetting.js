export const AnalyticsSetting = () => null;
