/** Browsers offer only a coarse vibration, which is too strong for a vote. */
export function playVoteHaptic(): void {}
