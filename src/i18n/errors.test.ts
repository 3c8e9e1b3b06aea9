import openApi from '../../server/openapi.json';
import { en } from './locales/en';

test('every error code of the server has a text', () => {
  const errorCodes = openApi.components.schemas.ErrorCode.enum;

  expect(errorCodes.filter((code) => !(code in en.errors))).toEqual([]);
});
