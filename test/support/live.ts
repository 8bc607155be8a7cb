/** Opens a person's live stream. `text` grows with all that it says. */
export async function follow(server, person) {
  const response = await fetch(`${server.url}/api/live`, {
    headers: { authorization: `Bearer ${person.token}` },
  });
  const heard = { text: '' };
  const sink = new WritableStream({ write: (chunk) => void (heard.text += Buffer.from(chunk)) });
  response.body.pipeTo(sink).catch(() => undefined);
  return heard;
}
