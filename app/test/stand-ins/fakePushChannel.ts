/** Delivers the device's `notification:new` events. Tests may reassign `permission`. */
export function createFakePushChannel(device, permission = 'granted') {
  const channel = {
    permission,
    requestPermission: async () => channel.permission,
    getToken: async () => null,
    onMessage: listener =>
      device.realtime.subscribe({
        onEvent: ({ name, payload }) => name === 'notification:new' && listener(payload),
      }),
  };
  return channel;
}
