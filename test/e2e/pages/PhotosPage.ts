import { Screen } from "./Screen";

/** The photos in one part of a screen, such as an item. */
export class PhotosPage extends Screen {
  constructor(public place) {
    super(place.page());
  }

  thumbnails(badge?) {
    const name = new RegExp(`^Photo \\d+ of \\d+${badge ? `, ${badge}$` : ""}`);
    return this.place.getByRole("button", { name });
  }

  get problem() {
    return this.place.getByRole("alert");
  }

  openCamera() {
    return this.place.getByRole("button", { name: "Add photo" }).click();
  }

  async take() {
    await this.openCamera();
    await this.page.waitForFunction(() => document.querySelector("video")?.readyState === 4);
    await this.tap("Take photo");
  }

  async pick(files, button = this.place.getByRole("button", { name: "From library" })) {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), button.click()]);
    await chooser.setFiles(files);
  }

  view(index = 0) {
    return this.thumbnails().nth(index).click();
  }

  /** The pixel width of the largest picture that the viewer has loaded. */
  viewedWidth() {
    return this.page
      .getByRole("dialog")
      .locator("img")
      .evaluateAll((images) => Math.max(0, ...images.map((image) => image.naturalWidth)));
  }

  async remove(index = 0) {
    await this.view(index);
    await this.tap("Remove photo");
    await this.confirm("Remove");
  }
}
