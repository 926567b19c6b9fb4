import { createTestServer } from '@/tests/support/account-services';
import { describeApiContract } from '@/tests/support/api-contract';

const server = createTestServer();

describeApiContract(() => server);
