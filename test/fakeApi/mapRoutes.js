export const createState = () => ({});

export const handlers = {};
