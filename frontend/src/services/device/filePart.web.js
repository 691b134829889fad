export async function filePart({ uri, name, type }) {
  const contents = await fetch(uri).then((reply) => reply.blob());
  return new File([contents], name, { type });
}
