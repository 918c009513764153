/** Real touches, stamped by a clock of their own, so that a slow machine does not stretch them. */
export class Finger {
  private seconds = 0;

  private constructor(
    private page,
    private input,
  ) {}

  static async on(page) {
    return new Finger(page, await page.context().newCDPSession(page));
  }

  private send(type, touchPoints, afterMs) {
    this.seconds += afterMs / 1000;
    return this.input.send("Input.dispatchTouchEvent", {
      ...{ type, timestamp: this.seconds },
      touchPoints: touchPoints.map((point, id) => ({ ...point, id })),
    });
  }

  /** Rests on the glass until the page has drawn a frame. */
  async down(...points) {
    this.seconds = Math.max(this.seconds, Date.now() / 1000);
    await this.send("touchStart", points, 1);
    await this.page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
  }

  move(point) {
    return this.send("touchMove", [point], 16);
  }

  lift(afterMs = 10) {
    return this.send("touchEnd", [], afterMs);
  }
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
