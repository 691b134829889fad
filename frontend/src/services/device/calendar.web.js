// With no calendar to connect, a browser never reaches the functions that read one.
export const HAS_CALENDAR = false;
