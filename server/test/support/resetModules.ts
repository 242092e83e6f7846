import { vi } from 'vitest';

// Each test file evaluates this project's modules again, and so gets a server of its own.
vi.resetModules();
