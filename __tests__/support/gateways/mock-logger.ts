export const createMockLogger = () => ({ info: jest.fn(), warn: jest.fn(), error: jest.fn() });
