/** A picked file in the shape that this platform's FormData takes. */
export const filePart = async ({ uri, name, type }) => ({ uri, name, type });
