FLASK_APP=ritpas.cli
