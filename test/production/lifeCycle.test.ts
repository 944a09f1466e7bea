import {once} from 'node:events';
import {request as createRequest, type IncomingMessage} from 'node:http';
import {createDeployment, runReleaseScript} from './support/deployment';
import {isResponding, runCleanUpTasks, waitUntil} from './support/resources';
import {createProductionTestBed} from './support/testBed';

afterEach(runCleanUpTasks);

test.each([
  [{PUBLIC_URL: 'http://dewmark.example'}, /^PUBLIC_URL: expected an https:\/\/ URL\n$/],
  [{S3_BUCKET: 'missing'}, /^S3_BUCKET: cannot list and write objects \(.+\)\n$/],
  [{AWS_SECRET_ACCESS_KEY: 'mistyped'}, /^S3_BUCKET: cannot list and write objects \(.+\)\n$/],
])('%o stops the start with one line', async (overrides, expectedOutput) => {
  // On Node 20 the AWS SDK also warns that its later versions need Node 22.
  const settings = {...(await createDeployment()), ...overrides, NODE_NO_WARNINGS: '1'};

  await expect(runReleaseScript(settings, 'dist/main.js')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(expectedOutput),
  });
});

test('SIGTERM lets a request in flight finish before the process exits with code 0', async () => {
  const {baseUrl, organisation, stopServer} = await createProductionTestBed();
  const {orgCode, username, password} = organisation.lead;
  const request = createRequest(`${baseUrl}/auth/login`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Expect: '100-continue'},
  });
  await once(request, 'continue');

  const exitCode = stopServer();
  await waitUntil('the port closes', async () => !(await isResponding(`${baseUrl}/health`)));
  request.end(JSON.stringify({orgCode, username, password}));

  const [response] = (await once(request, 'response')) as [IncomingMessage];
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});
