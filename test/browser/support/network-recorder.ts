/** Records the body of each API response and socket frame that `page` receives from now on. */
export function recordNetwork(page) {
  const responses = [];
  const frames = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
  );
  page.on('requestfinished', request => {
    if (request.resourceType() === 'fetch') responses.push(request.response());
  });
  return {
    frames,
    getResponseBodies: () => Promise.all(responses.map(async response => (await response).text())),
  };
}
