import { problem } from './problem';

export const tooManyBrokers = (most: number) =>
  problem(409, 'too-many-brokers', `A site can have at most ${most} brokers.`);

export const impossibleBrokerAddress = () =>
  problem(400, 'impossible-address', 'This host or port cannot exist.', { field: 'url' });

export const unreadableCertificate = () =>
  problem(400, 'unreadable-certificate', 'This certificate is damaged. Copy it again, whole.', {
    field: 'ca_certificate',
  });

export const passwordNeededAgain = () =>
  problem(400, 'password-needed-again', 'Enter the password again for the new address.', {
    field: 'password',
  });

export const passwordWithoutUser = () =>
  problem(400, 'password-without-user', 'A password needs a user name.', { field: 'username' });
