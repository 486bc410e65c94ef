{% import "macros/ui.html" as ui with context %}
{% set max_row_count = 8 %}

<aside class="client" aria-label="Client" tabindex="0">
  <div class="stack" id="client" data-live>
    {% if deletion_requested_at %}
    {{ ui.notice("Asked on " ~ deletion_requested_at | day(thread.studio.zone) ~ " to delete their data.", "warning") }}
    {% endif %}
    <section>
      <h2 class="eyebrow">Client</h2>
      {% if contact %}
      <p><strong>{{ contact.name }}</strong></p>
      <p><a href="tel:{{ contact.phone }}">{{ contact.phone | phone }}</a></p>
      {% if contact.email %}<p>{{ contact.email }}</p>{% endif %}
      {% else %}
      <p class="muted">No name yet. It appears with their first booking.</p>
      {% endif %}
      <p class="caption">Uses the app in {{ device.language | language }}</p>
    </section>
    <section>
      <h2 class="eyebrow">Bookings</h2>
      {% for booking in bookings.items[:max_row_count] %}
      {% set class_session = booking.class_session %}
      <a class="client-row" href="/admin/bookings/{{ booking.id }}">
        <strong>{{ class_session.title }}</strong>
        <span class="caption">{{ class_session.starts_at | datetime(class_session.studio.zone) }}</span>
        <span class="caption">Party of {{ booking.party_size }} · {{ booking.status | replace("_", " ") | capitalize }}</span>
      </a>
      {% else %}
      <p class="muted">None</p>
      {% endfor %}
      {% if bookings.items | length > max_row_count %}<p class="caption">The latest {{ max_row_count }}. Search Bookings for the rest.</p>{% endif %}
    </section>
    <section>
      <h2 class="eyebrow">Cards</h2>
      {% for card in cards.items[:max_row_count] %}
      <a class="client-row" href="/admin/member-cards/{{ card.id }}">
        <strong>{{ card.name }}</strong>
        <span class="caption">{{ card.credits_left | count_of("credit") }} left · {{ card.status | capitalize }}</span>
      </a>
      {% else %}
      <p class="muted">None</p>
      {% endfor %}
    </section>
    {% if is_owner %}
    {{ ui.link_button("Export or erase", "/admin/privacy/devices/" ~ device.id, "shield-check", "quiet small") }}
    {% endif %}
  </div>
</aside>
