export const COACH_LIMITS = { characters: 1000, messagesPerDay: 50 };

export const PRACTICE_NOTE = 'This is practice guidance, not a professional assessment.';
