export function useAttendanceUpload() {}
