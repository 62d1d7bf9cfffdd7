import type { ErrorEvent } from "@sentry/react-native";

import { scrubBreadcrumb, scrubEvent, scrubText } from "@/lib/sentry/scrub";

const JWT = "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl";

function createRequestBreadcrumb(path: string) {
  const url = `https://api.example.edu${path}`;
  return { category: "fetch", data: { method: "GET", status_code: 200, url } };
}

describe("scrubText", () => {
  it.each([
    ["No account for layla@example.edu", "No account for [redacted]"],
    [`Invalid token ${JWT}`, "Invalid token [redacted]"],
    ["Header Bearer abc refused", "Header [redacted] refused"],
    [
      "Cannot play https://example.edu/media/abc/master.m3u8",
      "Cannot play [redacted]",
    ],
    ["404 for /media/abc/sd.mp4", "404 for [redacted]"],
    [
      "Cannot read property 'id' of undefined",
      "Cannot read property 'id' of undefined",
    ],
  ])("turns %j into %j", (text, expected) => {
    expect(scrubText(text)).toBe(expected);
  });

  it.each([
    "/therapy",
    "/therapists/1",
    "/bookings/1",
    "/slots/1/hold",
    "/schedule",
  ])("removes a whole message that names %s", (route) => {
    expect(scrubText(`Render failed in ${route}`)).toBe("[redacted]");
  });
});

describe("scrubBreadcrumb", () => {
  it.each([
    ["/courses?query=anxiety", "/courses"],
    ["/media/signed-token/master.m3u8", "/media"],
  ])("reduces a request for %s to %s", (path, url) => {
    expect(scrubBreadcrumb(createRequestBreadcrumb(path))?.data).toEqual({
      method: "GET",
      status_code: 200,
      url,
    });
  });

  it("drops a therapy request", () => {
    expect(scrubBreadcrumb(createRequestBreadcrumb("/bookings"))).toBeNull();
  });

  it.each(["console", "touch", "navigation"])(
    "drops a %s breadcrumb",
    (category) => {
      expect(scrubBreadcrumb({ category, message: "My question" })).toBeNull();
    },
  );
});

describe("scrubEvent", () => {
  const event: ErrorEvent = {
    type: undefined,
    user: { email: "layla@example.edu", ip_address: "192.0.2.1" },
    request: {
      headers: { Authorization: `Bearer ${JWT}` },
      data: "My question",
    },
    extra: { body: "My question" },
    transaction: "/therapists/1",
    tags: { route: "/bookings" },
    contexts: {
      app: { view_names: ["therapy"] },
      device: { model: "Pixel 9", name: "layla's phone" },
    },
    breadcrumbs: [createRequestBreadcrumb("/slots/1/hold")],
    exception: {
      values: [
        {
          type: "TypeError",
          value: "No name for layla@example.edu",
          stacktrace: {
            frames: [
              { function: "BookingCard" },
              {
                function: "formatName",
                lineno: 7,
                vars: { body: "My question" },
              },
            ],
          },
        },
      ],
    },
  };

  it("leaves no personal data", () => {
    expect(JSON.stringify(scrubEvent(event))).not.toMatch(
      /layla|192\.0|eyJ|question|therap|booking|slots/i,
    );
  });

  it("keeps what locates the defect", () => {
    expect(scrubEvent(event)).toMatchObject({
      contexts: { device: { model: "Pixel 9" } },
      exception: {
        values: [
          {
            type: "TypeError",
            stacktrace: { frames: [{ function: "formatName", lineno: 7 }] },
          },
        ],
      },
    });
  });
});
