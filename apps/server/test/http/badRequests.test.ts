import {afterAll, beforeAll, expect, test} from 'vitest';
import {startTestServer, type TestServer} from '../support/server';

let server: TestServer;
let token: string;
beforeAll(async () => {
  server = await startTestServer();
  token = (await server.register()).token;
});
afterAll(() => server.close());

const JSON_TYPE = 'application/json';
const MULTIPART = 'multipart/form-data; boundary=cut';
const part = (name: string, value: string, file = '') => `--cut\r\nContent-Disposition: form-data; name="${name}"${file}\r\n\r\n${value}\r\n`;

test.each([
  ['broken JSON', '/auth/signin', JSON_TYPE, '{"email":', 400, /JSON/],
  ['no body', '/auth/signin', JSON_TYPE, '', 400, /body/],
  ['a list for an object', '/auth/signin', JSON_TYPE, '[]', 400, /expected object/],
  ['a wrong field', '/auth/signin', JSON_TYPE, '{"email":"a\\u0000@demo.test"}', 400, /^email:/],
  ['a prototype key', '/auth/signin', JSON_TYPE, '{"__proto__":{"email":"a@demo.test"}}', 400, /JSON/],
  ['deep nesting', '/auth/signin', JSON_TYPE, `{"email":${'['.repeat(30_000)}${']'.repeat(30_000)}}`, 400, /^email:/],
  ['an oversized body', '/auth/signin', JSON_TYPE, JSON.stringify({email: 'x'.repeat(70_000)}), 413, /too large/],
  ['a web form', '/auth/signin', 'application/x-www-form-urlencoded', 'email=a', 400, /Content-Type/],
  ['a broken path', '/auth/%zz', JSON_TYPE, '{}', 400, /url/i],
  ['an unknown path', '/auth/nothing', JSON_TYPE, '{}', 404, /path/],
  ['JSON for a file', '/documents', JSON_TYPE, '{"kind":"portrait"}', 400, /multipart/],
  ['no boundary', '/documents', 'multipart/form-data', 'x', 400, /multipart/],
  ['a cut upload', '/documents', MULTIPART, part('file', 'abc', '; filename="a.jpg"').slice(0, -3), 400, /multipart/],
  ['no file', '/documents', MULTIPART, `${part('kind', 'portrait')}--cut--`, 400, /^file:/],
  ['an oversized file', '/documents', MULTIPART, `${part('file', 'x'.repeat(2_200_000), '; filename="a.jpg"')}--cut--`, 413, /2 MB/],
])('%s gets a 4xx that names the cause', async (_, path, type, body, status, cause) => {
  const response = await fetch(server.url + path, {method: 'POST', headers: {'content-type': type, authorization: `Bearer ${token}`}, body});
  expect({status: response.status, ...(await response.json())}).toEqual({
    status,
    error: expect.stringMatching(/^[a-z_]+$/),
    message: expect.stringMatching(cause),
  });
});

test('a forged cursor is named', async () => {
  const operator = await server.signIn('operator@demo.test');
  for (const cursor of ['x', Buffer.from('[1e300,1]').toString('base64url')]) {
    expect(await operator.get(`/scans?cursor=${cursor}`)).toMatchObject({status: 400, body: {message: expect.stringMatching(/^cursor:/)}});
  }
});

test('the OpenAPI document describes bodies, uploads and replies', async () => {
  const {paths} = (await server.nobody.get('/openapi.json')).body;
  expect(paths['/scan'].post.requestBody.content[JSON_TYPE].schema.required).toEqual(['code']);
  expect(paths['/scan'].post.responses[200].content[JSON_TYPE].schema.properties.result.enum).toContain('expired_code');
  expect(paths['/documents'].post.requestBody.content['multipart/form-data'].schema.properties.file).toMatchObject({format: 'binary'});
});
