export function sendData(res, data = {}, status = 200) {
  res.status(status).json({ success: true, data });
}

/** 201 for a new record, and 200 for the repeat of a request that has made it already. */
export const sendCreated = (res, data, created) => sendData(res, data, created ? 201 : 200);
