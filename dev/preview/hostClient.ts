const PROFILE_KEY = 'previewProfileId';

const HOST_URL = process.env.EXPO_PUBLIC_HOST_URL;

function getProfileId(): string {
  const profileId = localStorage.getItem(PROFILE_KEY) ?? crypto.randomUUID();
  localStorage.setItem(PROFILE_KEY, profileId);
  return profileId;
}

/** The URL of this browser profile's directory on the host. A new profile is a fresh install. */
export const PROFILE_URL = `${HOST_URL}/files/${getProfileId()}/`;

export async function requestHost(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`The host answered with status ${response.status}`);
  return response;
}

export function postToHost(route: string, body: unknown): Promise<Response> {
  return requestHost(`${HOST_URL}/${route}`, { method: 'POST', body: JSON.stringify(body) });
}

/** Calls one of the host's procedures, listed in `dev/host/procedures.ts`. */
export async function callHost<T>(procedureName: string, ...procedureArguments: unknown[]): Promise<T> {
  const response = await postToHost(`call/${procedureName}`, procedureArguments);
  return (await response.json()) as T;
}

export async function uploadFile(uri: string, content: BodyInit): Promise<void> {
  await requestHost(uri, { method: 'POST', body: content });
}

/** Uploads `content` to a new cache directory and returns its URI. */
export async function uploadToCache(name: string, content: Blob): Promise<string> {
  const uri = `${PROFILE_URL}cache/incoming/${crypto.randomUUID()}/${encodeURIComponent(name)}`;
  await uploadFile(uri, content);
  return uri;
}
