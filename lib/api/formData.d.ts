/** React Native's FormData also accepts a file by URI, which the DOM typings do not declare. */
interface FormData {
  append(name: string, value: Blob | { uri: string; name: string; type: string }): void;
}
