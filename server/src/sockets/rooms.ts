export const getQuestionRoom = (questionId: string) => `question:${questionId}`;
export const getMemberRoom = (memberId: string) => `member:${memberId}`;
export const getSessionRoom = (sessionId: string) => `session:${sessionId}`;
export const getOrganizationRoom = (orgId: string) => `organization:${orgId}`;
