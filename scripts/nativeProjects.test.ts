// Values that the native projects repeat from the JavaScript side, which no compiler compares.
import {existsSync, readFileSync} from 'node:fs';

import {version} from '../package.json';

const XCODE_PROJECT = 'ios/Forkmark.xcodeproj/project.pbxproj';

function findMatches(path, pattern) {
  const text = readFileSync(path, 'utf8');
  return [...text.matchAll(pattern)].map(match => match[1]);
}

test("both iOS configurations have package.json's version", () => {
  const versions = findMatches(XCODE_PROJECT, /MARKETING_VERSION = (.+);/g);

  expect(versions).toEqual([version, version]);
});

test.each([
  ['ios/Forkmark/AppDelegate.swift', /forBundleRoot: "(.+)"/g],
  [XCODE_PROJECT, /ENTRY_FILE=(\S+)\.tsx/g],
  [
    'android/app/src/main/java/app/forkmark/MainApplication.kt',
    /jsMainModulePath = "(.+)"/g,
  ],
])('the debug entry point named in %s exists', (path, pattern) => {
  const [entryPoint] = findMatches(path, pattern);

  expect(existsSync(`${entryPoint}.tsx`)).toBe(true);
});
