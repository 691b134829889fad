export const CoachChatScreen = () => null;
