{% import "macros/forms.html" as forms with context %}

<div class="composer">
  <p class="field-error" id="chat-error" role="alert">{{ reply_form.text.errors | first | default("") }}</p>

  <form class="form" id="reply-form" method="post" action="{{ chat_path }}">
    {{ forms.csrf_input() }}
    {{ reply_form.nonce() }}
    {{ reply_form.text(rows=2, placeholder="Write a reply", **{"aria-label": "Reply"}) }}
    <div class="actions">
      <button class="button quiet small" id="attach" type="button">{{ icon("paperclip") }} Attach</button>
      <button class="button quiet small" id="record" type="button">{{ icon("mic") }} Record</button>
      <button class="button small">{{ icon("arrow-up") }} Send</button>
    </div>
  </form>

  <div class="recorder" id="recorder" data-max-seconds="{{ limits.MAX_DURATION_SECONDS }}" hidden>
    <p><span class="recorder-dot"></span> Recording <span id="recorder-time" role="timer">0:00</span> <span class="muted">of {{ limits.MAX_DURATION_MINUTES }}:00</span></p>
    <button class="button danger small" id="stop-recording" type="button">{{ icon("square") }} Stop</button>
  </div>

  <form class="form" id="upload-form" method="post" action="{{ chat_path }}/uploads" enctype="multipart/form-data"
        data-max-megabytes="{{ limits.MAX_UPLOAD_MEGABYTES }}" hidden>
    {{ forms.csrf_input() }}
    <input type="file" id="file" aria-label="Video or voice note" accept="audio/*,video/*,.opus,.ogg,.m4a,.caf,.amr,.mov,.3gp" hidden>
    <p>
      <strong id="file-name"></strong>
      <span class="caption">Up to {{ limits.MAX_DURATION_MINUTES }} minutes and {{ limits.MAX_UPLOAD_MEGABYTES }} MB</span>
    </p>
    <audio id="recording-preview" controls aria-label="Your recording" hidden></audio>
    <div id="language-choice">{{ forms.field(upload_form.language) }}</div>
    <progress id="upload-progress" aria-label="Upload progress" value="0" hidden></progress>
    <div class="actions">
      <button class="button quiet small" type="reset">Discard</button>
      <button class="button small" id="send-upload">{{ icon("arrow-up") }} Send</button>
    </div>
  </form>
</div>
