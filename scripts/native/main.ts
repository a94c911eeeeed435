/** Checks the Swift sources and the projects that `expo prebuild` wrote to ios/ and android/. */
import './checkSwift';
import './checkAppleTargets';
import './checkIosApp';
import './checkAndroidApp';
