import { createScriptedPush, type ScriptedPush } from '../scripted-push';

declare global {
  interface Window {
    /** For the console and for end-to-end tests. */
    scriptedPush: ScriptedPush;
  }
}

/** Scripted through `localStorage`. Without `push/token`, registration is refused. */
export function createBrowserPush(): ScriptedPush {
  window.scriptedPush = createScriptedPush(localStorage.getItem('push/token'));
  const launchNotification = localStorage.getItem('push/launch-notification');
  localStorage.removeItem('push/launch-notification');
  if (launchNotification) window.scriptedPush.tap(JSON.parse(launchNotification));
  return window.scriptedPush;
}
