/** Runs with different values of E2E_BASE_PORT can share a machine. */
export const basePort = Number(process.env.E2E_BASE_PORT ?? 3100);

export const ports = {
  api: basePort,
  preview: basePort + 1,
  smtp: basePort + 2,
  inbox: basePort + 3,
};

export const apiUrl = `http://127.0.0.1:${ports.api}`;
export const previewUrl = `http://127.0.0.1:${ports.preview}`;
export const inboxUrl = `http://127.0.0.1:${ports.inbox}`;
