// The server sends this in place of a script that it no longer has. It runs in a tab of any earlier release, and so uses
// nothing of the app. Drafts are in the browser's storage, and the app asks before an open form is left.
(() => {
  const id = 'offer-update';
  if (document.getElementById(id)) return;
  const [ready, update, close] = document.documentElement.lang.startsWith('tr')
    ? ['Yeni sürüm hazır.', 'Güncelle', 'Kapat']
    : ['A new version is ready.', 'Update', 'Close'];

  function element(tag, style, properties) {
    const made = Object.assign(document.createElement(tag), properties);
    made.style.cssText = style;
    return made;
  }
  const button = 'min-width:44px;min-height:44px;border:0;background:none;color:inherit;font:inherit;cursor:pointer;';
  const bar = element(
    'div',
    `position:fixed;z-index:2147483647;top:calc(8px + env(safe-area-inset-top));left:8px;right:8px;box-sizing:border-box;
     max-width:560px;margin:auto;display:flex;align-items:center;gap:8px;padding:4px 4px 4px 16px;border-radius:12px;
     background:#48484a;color:#fff;font:16px Inter_400Regular,sans-serif`,
    { id, role: 'alert' },
  );
  bar.append(
    element('span', 'flex:1', { textContent: ready }),
    element('button', `${button}font-family:Inter_600SemiBold,sans-serif`, {
      textContent: update,
      onclick: () => location.reload(),
    }),
    element('button', `${button}font-size:22px`, { textContent: '×', ariaLabel: close, onclick: () => bar.remove() }),
  );
  document.body.append(bar);
})();
