name: Build Android

on:
  push:
    branches: [main]
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 90
    env:
      EXPO_PUBLIC_PACK_URL: ${{ vars.EXPO_PUBLIC_PACK_URL }}
      EXPO_PUBLIC_PRO_PRODUCT_ID: ${{ vars.EXPO_PUBLIC_PRO_PRODUCT_ID }}
      EXPO_PUBLIC_WEATHER_CONTACT: ${{ vars.EXPO_PUBLIC_WEATHER_CONTACT }}
      EXPO_PUBLIC_WEATHER_URL: ${{ vars.EXPO_PUBLIC_WEATHER_URL }}
      WALLVANE_VERSION_CODE: ${{ github.run_number }}
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - uses: gradle/actions/setup-gradle@v4
      - run: npm ci
      - run: npx expo prebuild --platform android --no-install

      - name: Write the upload keystore, if there is one
        env:
          KEYSTORE_BASE64: ${{ secrets.WALLVANE_KEYSTORE_BASE64 }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            echo "$KEYSTORE_BASE64" | base64 --decode > "$RUNNER_TEMP/upload.keystore"
            echo "WALLVANE_KEYSTORE_FILE=$RUNNER_TEMP/upload.keystore" >> "$GITHUB_ENV"
          fi

      - name: Build the APK and the app bundle
        working-directory: android
        env:
          WALLVANE_KEYSTORE_PASSWORD: ${{ secrets.WALLVANE_KEYSTORE_PASSWORD }}
          WALLVANE_KEY_ALIAS: ${{ secrets.WALLVANE_KEY_ALIAS }}
          WALLVANE_KEY_PASSWORD: ${{ secrets.WALLVANE_KEY_PASSWORD }}
        run: >-
          ./gradlew :app:assembleRelease :app:bundleRelease
          -PreactNativeArchitectures=arm64-v8a,armeabi-v7a
          -Dorg.gradle.jvmargs="-Xmx6g -XX:MaxMetaspaceSize=2g"

      - uses: actions/upload-artifact@v4
        with:
          name: wallvane-${{ github.run_number }}
          path: |
            android/app/build/outputs/apk/release/app-release.apk
            android/app/build/outputs/bundle/release/app-release.aab
          if-no-files-found: error
