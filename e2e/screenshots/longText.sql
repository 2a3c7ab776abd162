-- Extends the sample data to each field's maximum length, partly with text that has no break.
UPDATE users SET display_name = rpad(display_name, 30, 'W') WHERE email NOT LIKE 'follower-%';
UPDATE watches SET model = rpad(model, 80, ' Co-Axial Master Chronometer'),
  reference_no = rpad(reference_no, 40, '.001');
UPDATE theft_reports SET model = rpad(model, 80, ' Co-Axial Master Chronometer'),
  region = rpad(region, 80, ', Royal Borough of Kensington');
UPDATE businesses SET name = rpad(name, 100, ' Uhrenhandelsgesellschaft'),
  city = rpad(city, 60, '-upon-Thames'),
  website = 'https://fine-and-rare-wristwatches-and-pocket-watches.example/';
UPDATE threads SET title = rpad(title, 120, ' Second opinion needed'),
  body = '🕰️ <b>"ساعة يد"</b> ' || repeat('w', 200);
UPDATE comments SET body = rpad(body, 2000, 'w');
UPDATE stories SET text = rpad(text, 1000, 'w');
