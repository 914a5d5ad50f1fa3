/** `Realtime` on the fake server's event emitter. */
export function createFakeRealtime(server, tokenStore) {
  const listeners = new Set();
  const joinedQuestionIds = [];
  let isStarted = false;
  let isLinkUp = true;
  let memberId;
  let heldEvents;

  function receiveEvent({ memberIds, name, getPayload, roomId }) {
    if (!memberIds.includes(memberId) || (roomId && !joinedQuestionIds.includes(roomId))) return;
    const payload = getPayload(memberId);
    if (heldEvents) heldEvents.push({ name, payload });
    else realtime.emit(name, payload);
  }

  async function openSocket() {
    const tokens = await tokenStore.loadTokens();
    if (!isStarted || !isLinkUp) return;
    memberId = server.auth.findMemberIdByToken(tokens?.token);
    server.emitter.off('event', receiveEvent).on('event', receiveEvent);
    listeners.forEach(listener => (memberId ? listener.onConnect?.() : listener.onDisconnect?.()));
  }

  const realtime = {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    connect() {
      isStarted = true;
      void openSocket();
    },
    disconnect() {
      isStarted = false;
      server.emitter.off('event', receiveEvent);
    },
    retryNow() {},
    joinQuestion(questionId) {
      joinedQuestionIds.push(questionId);
      return () => void joinedQuestionIds.splice(joinedQuestionIds.indexOf(questionId), 1);
    },
    async waitForJoins() {},

    // Test controls.

    emit(name, payload) {
      listeners.forEach(listener => listener.onEvent?.({ name, payload }));
    },
    /** Events are lost until `restoreConnection`. */
    dropConnection() {
      isLinkUp = false;
      server.emitter.off('event', receiveEvent);
      listeners.forEach(listener => listener.onDisconnect?.());
    },
    restoreConnection() {
      isLinkUp = true;
      return openSocket();
    },
    /** Collects events instead of delivering them. Returns a function that ends this and returns them. */
    holdEvents() {
      const events = (heldEvents = []);
      return () => {
        heldEvents = undefined;
        return events;
      };
    },
  };
  return realtime;
}
