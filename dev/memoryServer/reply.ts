export interface Reply {
  status: number;
  body?: unknown;
}

export function createProblem(status: number, code: string): Reply {
  return { status, body: { title: code, status, code, detail: code } };
}
