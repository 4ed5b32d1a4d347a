// exifr reads navigator.userAgent when it loads, and React Native does not define it.
if (navigator.userAgent === undefined) {
  Object.defineProperty(navigator, 'userAgent', { value: '' });
}
