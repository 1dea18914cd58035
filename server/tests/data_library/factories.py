ITEM_FIELDS = {"title": "Kıyı atık sayımı", "source": "Marmara Institute"}
FILE_CONTENT = b"site,count\nModa,412\n"


def upload_file(manager, file_name="survey.csv", content=FILE_CONTENT, **fields):
    files = {"file": (file_name, content)}
    return manager.send_request("POST", "/library/files", data=ITEM_FIELDS | fields, files=files)


def send_link(manager, **fields):
    body = ITEM_FIELDS | {"url": "https://institute.example/survey"} | fields
    return manager.send_request("POST", "/library/links", json=body)
