/** VoiceOver and TalkBack follow the rows' positions on screen. */
export const getReadingOrderStyle: (index: number) => object | undefined = () => undefined;
