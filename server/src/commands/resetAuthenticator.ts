import { assembleServices } from '../assemble';
import { findKey } from '../db/publicKeys';
import { inCompany } from '../db/tenant';
import { resetAuthenticator } from '../features/accounts/authenticator';
import { readSettings } from '../settings';

// For a sole admin who has lost both authenticator and recovery codes. The change is audited.
try {
  const email = process.argv[2]?.trim().toLowerCase();
  if (!email) throw new Error('Name the account: npm run authenticator:reset -- EMAIL');

  const services = await assembleServices(readSettings(process.env));
  const key = await findKey(services, 'email', email);
  if (!key) throw new Error(`No account has the address ${email}.`);
  const { name } = await inCompany(services, key, (tenant) =>
    resetAuthenticator(tenant, key.subjectId),
  );
  console.log(`${name} is signed out, and will set up a new authenticator at the next sign-in.`);
  await services.database.close();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
