import type { AddressBar } from './addressBar';

const APP_NAME = document.title;
let bookmark: string | null = window.location.pathname + window.location.search;

export const addressBar: AddressBar = {
  exists: true,
  bookmark: () => bookmark,
  forgetBookmark: () => {
    bookmark = null;
  },
  setTitle: title => {
    document.title = `${title} · ${APP_NAME}`;
  },
};
