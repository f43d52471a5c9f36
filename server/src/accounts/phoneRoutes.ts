import { codeForm, deviceSchema, newcomerForm, phoneForm } from '@hct/domain/accounts';
import { createUser } from '../people/createUser';
import type { Services } from '../platform/feature';
import { parseOrRefuse, Refused } from '../platform/refusal';
import { redeemCode, sendCode } from './codes';
import { ADMITS, newDeviceSchema, OPEN } from './entry';
import { attemptAt, holdersOf, refuseTakenAddress } from './holders';
import { admit } from './sessions';

const startBody = phoneForm.extend(deviceSchema.shape);
const verifyBody = phoneForm.extend(codeForm.shape).extend(newcomerForm.partial().shape).extend(newDeviceSchema.shape);

export function mountPhoneRoutes(services: Services): void {
  const { api } = services;

  api.post('/auth/phone/start', { config: OPEN, schema: { body: startBody } }, async (request) => {
    await sendCode(services, { ...(await attemptAt(services, request.body.phone, request)), use: 'signIn' });
    return {};
  });

  api.post('/auth/phone/verify', { config: OPEN, schema: { body: verifyBody, response: ADMITS } }, async (request) => {
    const { body } = request;
    const attempt = await attemptAt(services, body.phone, request);
    return redeemCode(services, { ...attempt, use: 'signIn' }, body.code, async (tx) => {
      const [holder] = await holdersOf(tx, body.phone);
      if (holder) return admit(tx, services, holder.id, body);

      if (!body.name)
        throw new Refused(404, 'noAccount', 'This number is new. Send the code again with name and adult.');
      const { name } = parseOrRefuse(newcomerForm, body);
      const user = { name, phone: body.phone, phone_verified: true, zone: body.zone };
      return admit(tx, services, await createUser(tx, services, user).catch(refuseTakenAddress), body);
    });
  });
}
