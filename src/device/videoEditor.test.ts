import { nativeVideoEditor } from "../../modules/video-editor";
import { files } from "./files";
import { videoEditor } from "./videoEditor";

jest.mock("./files", () => ({ createParentDirectory: jest.fn(), files: { remove: jest.fn() } }));
jest.mock("../../modules/video-editor", () => ({
  nativeVideoEditor: { trim: jest.fn(), cancelTrim: jest.fn(), getTrimPercent: jest.fn() },
}));

const native = jest.mocked(nativeVideoEditor);
const REQUEST = { sourceUri: "in.mp4", outputUri: "out.mp4", startMs: 0, endMs: 5000, muted: true };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

test("reports progress as a fraction until the trim ends", async () => {
  native.trim.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 500)));
  native.getTrimPercent.mockResolvedValueOnce(null).mockResolvedValue(40);
  const onProgress = jest.fn();

  const trim = videoEditor.trim(REQUEST, onProgress, new AbortController().signal);
  await jest.advanceTimersByTimeAsync(2000);
  await trim;

  expect(onProgress.mock.calls).toEqual([[0.4]]);
});

test("a failed trim leaves no file", async () => {
  native.trim.mockRejectedValue(new Error("Muxer error"));

  const trim = videoEditor.trim(REQUEST, jest.fn(), new AbortController().signal);

  await expect(trim).rejects.toThrow("Muxer error");
  expect(jest.mocked(files).remove).toHaveBeenCalledWith("out.mp4");
});

test("an abort cancels the trim and leaves no file, even if the trim has just ended", async () => {
  native.cancelTrim.mockResolvedValue();
  const controller = new AbortController();

  const trim = videoEditor.trim(REQUEST, jest.fn(), controller.signal);
  controller.abort();

  await expect(trim).rejects.toThrow("aborted");
  expect(native.cancelTrim).toHaveBeenCalled();
  expect(jest.mocked(files).remove).toHaveBeenCalledWith("out.mp4");
});
