import { screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { FONT_FAMILIES, PALETTES } from '@/theme/tokens';
import { createAttribute, createService } from '../support/factories';
import { server } from '../support/fake-server';
import { openReview, pressControl, renderSignedIn } from '../support/render-app';

/** Runs the Tailwind CLI as NativeWind's Metro plugin does. */
function compileStylesheet() {
  const cliArguments = [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'];
  const env = { ...process.env, NATIVEWIND_OS: Platform.OS };
  return execFileSync(process.execPath, cliArguments, { env, encoding: 'utf8', stdio: 'pipe' });
}

const stylesheet = compileStylesheet();

describe.each([
  ['Light', PALETTES.light],
  ['Dark', PALETTES.dark],
])('in the %s appearance', (appearance, palette) => {
  it("resolves the compiled classes to the theme's values", async () => {
    setupAllComponents();
    registerCSS(stylesheet, { inlineRem: 16 });
    server.services = [
      createService({ attributes: [createAttribute({ description: 'Surface' })] }),
    ];
    await renderSignedIn();

    await pressControl('Settings', 'tab');
    await pressControl(/^Appearance/);
    await pressControl(appearance, 'radio');
    await pressControl('Report', 'tab');
    await openReview();

    expect(screen.getByRole('button', { name: 'Submit' })).toHaveStyle({
      backgroundColor: palette.surfaceRaised,
      minHeight: 56,
    });
    expect(screen.getByLabelText('Surface')).toHaveStyle({
      color: palette.text,
      fontFamily: FONT_FAMILIES.regular,
    });
  });
});
