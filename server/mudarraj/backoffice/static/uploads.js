const STATUS_INTERVAL_MS = 2000;
const videoStatus = document.querySelector("#video-status");
let statusTimer;

/** Resolves with the finished request. `fetch` does not report upload progress. */
function sendWithProgress(form, method, url, body, offset = 0) {
  const progress = form.querySelector("progress");
  const preventUnload = (event) => event.preventDefault();
  const request = new XMLHttpRequest();
  request.upload.onprogress = ({ loaded, total }) =>
    (progress.value = (offset + loaded) / (offset + total));
  // Without a value the bar is indeterminate, while the server works.
  request.upload.onload = () => progress.removeAttribute("value");
  addEventListener("beforeunload", preventUnload);
  showError(form, "");
  form.ariaBusy = "true";
  progress.hidden = false;
  return new Promise((resolve) => {
    request.onloadend = () => {
      removeEventListener("beforeunload", preventUnload);
      form.ariaBusy = null;
      progress.hidden = true;
      resolve(request);
    };
    request.open(method, url);
    request.send(body);
  });
}

function showError(form, message) {
  const alert = form.querySelector("[role=alert]");
  alert.textContent = message;
  alert.hidden = !message;
}

async function refreshVideoStatus() {
  const response = await fetch(videoStatus.dataset.url, {
    redirect: "error",
  }).catch(() => null);
  if (response?.ok) videoStatus.innerHTML = await response.text();
  scheduleStatusRefresh();
}

function scheduleStatusRefresh() {
  clearTimeout(statusTimer);
  if (videoStatus?.querySelector("[data-pending]")) {
    statusTimer = setTimeout(refreshVideoStatus, STATUS_INTERVAL_MS);
  }
}

/** The number of bytes that the server has from an interrupted upload, or null on failure. */
async function fetchUploadOffset(url) {
  const response = await fetch(url, { redirect: "error" }).catch(() => null);
  return response?.ok ? (await response.json()).offset : null;
}

async function uploadVideo(form) {
  const [file] = form.elements.file.files;
  // Without the reset, choosing the same file again fires no change event.
  form.reset();
  const { name, size, lastModified } = file;
  const query = new URLSearchParams({ name, size, modified: lastModified });
  const offset = await fetchUploadOffset(`${form.dataset.offsetUrl}?${query}`);
  if (offset === null) return showError(form, form.dataset.failure);
  const url = `${form.action}?${query}&offset=${offset}`;
  const body = file.slice(offset);
  const request = await sendWithProgress(form, "PUT", url, body, offset);
  if (request.status === 204) return refreshVideoStatus();
  const hasMessage =
    [404, 422, 503].includes(request.status) &&
    request.getResponseHeader("content-type")?.startsWith("text/plain");
  showError(form, hasMessage ? request.responseText : form.dataset.failure);
}

async function importCatalogue(form, submitter) {
  const report = document.querySelector("#import-report");
  report.replaceChildren();
  const request = await sendWithProgress(
    form,
    "POST",
    form.action,
    new FormData(form, submitter),
  );
  // An expired session redirects to the sign-in page.
  if (request.status === 200 && request.responseURL === form.action) {
    report.innerHTML = request.responseText;
  } else {
    showError(form, form.dataset.failure);
  }
}

function handleUploadForm(selector, upload) {
  document.querySelector(selector)?.addEventListener("submit", (event) => {
    event.preventDefault();
    if (!event.target.ariaBusy) upload(event.target, event.submitter);
  });
}

for (const input of document.querySelectorAll("input[data-max-size]")) {
  input.addEventListener("change", () => {
    const [file] = input.files;
    const isTooLarge = file?.size > Number(input.dataset.maxSize);
    input.setCustomValidity(isTooLarge ? input.dataset.sizeError : "");
    if (file && "submitOnChange" in input.form.dataset)
      input.form.requestSubmit();
  });
}
handleUploadForm("[data-video-upload]", uploadVideo);
handleUploadForm("[data-import]", importCatalogue);
scheduleStatusRefresh();
