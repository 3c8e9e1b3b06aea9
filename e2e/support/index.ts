export { expect } from '@playwright/test';

export { callApi } from './api';
export { capture } from './capture';
export { createGroup, makeFriends, sendFriendRequest, sendText, sendVoice } from './conversations';
export { test } from './fixtures';
export { createAccount, createEmail, createUser, getSignInCode } from './users';
