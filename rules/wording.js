export const SESSION_TYPE_LABEL = { spot: 'Spot reading', recovery: 'Recovery test' };

export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
