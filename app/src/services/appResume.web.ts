export function subscribeToResume(listener: () => void): () => void {
  function handleVisibilityChange() {
    if (document.visibilityState === 'visible') listener();
  }
  document.addEventListener('visibilitychange', handleVisibilityChange);
  window.addEventListener('online', listener);
  return () => {
    document.removeEventListener('visibilitychange', handleVisibilityChange);
    window.removeEventListener('online', listener);
  };
}
